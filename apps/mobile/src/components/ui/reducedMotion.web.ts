// Asked directly, since Reanimated would add a sixth to the web build.
export function useReducedMotion(): boolean {
  return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}
