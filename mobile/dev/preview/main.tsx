// The entry point of the browser preview. `?scenario=<name>` starts from a scenario's data,
// and `?fontScale=2` sets the text size.
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { SCENARIOS } from '../scenarios';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { persistAcrossReloads } from './persistAcrossReloads';

const services = createPreviewServices();
const searchParams = new URLSearchParams(location.search);
const scenarioName = searchParams.get('scenario');
const fontScale = Number(searchParams.get('fontScale') ?? 1);

if (fontScale !== 1) emulateFontScale(fontScale);

if (scenarioName === null) {
  services.apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? services.apiBaseUrl;
  await persistAcrossReloads(services);
} else {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`scenario must be one of: ${Object.keys(SCENARIOS).join(', ')}.`);
  await scenario.prepare?.(services);
}

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
