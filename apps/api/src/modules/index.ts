// One line for each module. The app registers everything exported here.
export { healthRoutes } from './health/routes';
