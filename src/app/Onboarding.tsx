import type { ReactNode } from 'react';
import { HealthPermissionRow } from '../features/health/HealthPermissionRow';
import { OnboardingFlow } from '../features/onboarding/OnboardingFlow';
import { PhotoPermissionRow } from '../features/onboarding/PhotoPermissionRow';
import { NotificationPermissionRow } from '../features/reminders/NotificationPermissionRow';

export function Onboarding(): ReactNode {
  return (
    <OnboardingFlow
      permissionRows={
        <>
          <PhotoPermissionRow />
          <HealthPermissionRow />
          <NotificationPermissionRow />
        </>
      }
    />
  );
}
