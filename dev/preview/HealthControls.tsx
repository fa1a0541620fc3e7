import type { ReactNode } from 'react';
import type { FakeServices } from '../fakes/createFakeServices';

export function HealthControls(_props: { services: FakeServices }): ReactNode {
  return null;
}
