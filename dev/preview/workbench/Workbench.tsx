import type { ReactElement } from 'react';
import { SimulatorControls } from './SimulatorControls';
import './Workbench.css';

export const FRAME_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

/** The app runs in an iframe, so that its window has a phone's dimensions. */
export function Workbench(): ReactElement {
  return (
    <main className="workbench">
      <div className="phone">
        <iframe title="Veldmark" src="/?framed" allow="autoplay" />
      </div>
      <SimulatorControls />
    </main>
  );
}
