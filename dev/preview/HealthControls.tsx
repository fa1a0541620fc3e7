import type { ReactNode } from 'react';
import type { HealthPermission } from '../../src/services/HealthStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { SelectControl } from './SelectControl';

const ADDED_WEIGHT_KG = 85;

export function HealthControls({ services }: { services: FakeServices }): ReactNode {
  const { appLifecycle, crypto, healthStore } = services;

  function setPermission(permission: HealthPermission): void {
    healthStore.state.permission = permission;
    appLifecycle.emitForeground();
  }

  function addWeightSample(): void {
    healthStore.upsertSample('weight', { id: crypto.randomUUID(), value: ADDED_WEIGHT_KG });
    appLifecycle.emitForeground();
  }

  return (
    <>
      <SelectControl
        label="Health store"
        options={['undetermined', 'granted', 'denied', 'unavailable']}
        initialValue={healthStore.state.permission}
        onChange={setPermission}
      />
      <button onClick={addWeightSample}>Add {ADDED_WEIGHT_KG} kg to the health store</button>
    </>
  );
}
