import { toSearchText } from '../../../../domain/writing/cues';
import { hasGroupAddress } from '../../../../domain/writing/voice';
import { voiceMarkers } from './grammar';

describe('Spanish voice markers', () => {
  it.each(['cuál os gusta más', 'vendriais un domingo', 'gracias por vuestro apoyo'])(
    'detects the informal plural in "%s"',
    text => {
      expect(hasGroupAddress(toSearchText(text), voiceMarkers)).toBe(true);
    },
  );

  it.each(['cuál te gusta más', 'vos cuál preferís', 'ustedes qué opinan', 'quedan seis'])(
    'detects no informal plural in "%s"',
    text => {
      expect(hasGroupAddress(toSearchText(text), voiceMarkers)).toBe(false);
    },
  );
});
