export { HealthSourceRow as HealthImportRow } from '../../components/health/HealthSourceRow';
