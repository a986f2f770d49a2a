import { createPreviewReelServices } from '../reels/createPreviewReelServices';
import { createFakeServices, type FakeServices } from '../standIns/createFakeServices';

/** The stand-ins, connected to the browser's locale, clipboard and visibility. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices();
  const { system } = services;

  system.languageTags = [...navigator.languages];
  system.country = new Intl.Locale(navigator.language).maximize().region ?? system.country;
  system.copyText = text => navigator.clipboard.writeText(text);
  document.addEventListener('visibilitychange', () =>
    system.emitAppState(document.hidden ? 'background' : 'foreground'),
  );

  return { ...services, ...createPreviewReelServices(services.fileStore) };
}
