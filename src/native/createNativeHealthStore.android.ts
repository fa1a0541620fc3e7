export { createHealthConnectStore as createNativeHealthStore } from './health/createHealthConnectStore';
