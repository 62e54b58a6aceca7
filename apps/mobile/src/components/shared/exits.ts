import { router } from 'expo-router';

export function returnToToday(): void {
  router.dismissTo('/');
}

export function goToConsult(): void {
  router.dismissTo('/consult');
}
