import '../../global.css';

import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { startSimulatedWalk } from '../stand-ins/simulated-walk';
import { prepareInstall } from './install';
import { createBrowserServices } from './services/browser-services';
import { createSimulator } from './simulator/simulator';
import { SimulatorPanel } from './simulator/SimulatorPanel';
import { SystemOverlay } from './simulator/SystemOverlay';

export async function startPreview(
  phoneElement: HTMLElement,
  query: URLSearchParams,
): Promise<void> {
  const simulator = createSimulator();
  const services = createBrowserServices(simulator);
  const root = createRoot(phoneElement);

  // In a wide window the app runs in a frame, and the panel belongs to the page around it.
  const outerDocument = frameElement?.ownerDocument ?? document;
  const panelElement = outerDocument.getElementById('simulator')!;

  function showProgress(fraction: number) {
    root.render(
      <label className="install-progress">
        Creating sample history
        <progress value={fraction} />
      </label>,
    );
  }

  // App still renders after a failure: it has a screen for a database that will not open.
  await prepareInstall(query, {
    services,
    simulator,
    onProgress: showProgress,
  }).catch(console.error);
  startSimulatedWalk(simulator.positionSource);

  // Removes the panel that the frame rendered before its last reload.
  panelElement.replaceChildren();
  root.render(
    <>
      <App services={services} />
      <SystemOverlay
        simulator={simulator}
        onOpenPanel={() => panelElement.showPopover()}
      />
      {createPortal(<SimulatorPanel simulator={simulator} />, panelElement)}
    </>,
  );
  window.simulator = simulator;
}
