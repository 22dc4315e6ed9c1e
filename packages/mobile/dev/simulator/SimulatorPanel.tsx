// The controls beside the preview's phone.

import { AccountPanel } from './AccountPanel';
import { CarDisplayPanel } from './CarDisplayPanel';
import type { Simulator } from './createSimulator';
import { MovementPanel } from './MovementPanel';
import { OutputPanel } from './OutputPanel';
import './simulator.css';
import { SystemPanel } from './SystemPanel';

export function SimulatorPanel({ simulator }: { simulator: Simulator }) {
  return (
    <>
      <AccountPanel simulator={simulator} />
      <MovementPanel simulator={simulator} />
      <SystemPanel simulator={simulator} />
      <OutputPanel simulator={simulator} />
      <CarDisplayPanel simulator={simulator} />
    </>
  );
}
