export { createHealthKitStore as createNativeHealthStore } from './health/createHealthKitStore';
