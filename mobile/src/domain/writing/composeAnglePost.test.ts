import { createWritingRequest } from '../../../test/fixtures/writingRequests';
import { BUNDLED_TAG_LIST } from '../../data/generated/tagList';
import { LANGUAGES } from '../language';
import { resolveFormat } from '../networks/limits';
import { NETWORK_IDS } from '../networks/network';
import { checkReach } from '../reach/checkReach';
import { buildClipboardText } from '../text/clipboard';
import { listAngles, listOccasionAngles } from './angles';
import { composeAnglePost } from './composeAnglePost';

describe('composeAnglePost', () => {
  it.each(LANGUAGES)('writes complete posts for every network in %s', language => {
    const { nicheAngles, generalAngles } = listAngles('yoga', language);
    for (const network of NETWORK_IDS) {
      const target = createWritingRequest({
        language,
        niche: 'yoga',
        network,
        format: resolveFormat(network, 'feed'),
      });
      for (const angle of [...nicheAngles, ...generalAngles]) {
        const post = composeAnglePost(angle, target);
        expect(checkReach({ ...target, ...post }, { tagList: BUNDLED_TAG_LIST }).issues).toEqual(
          [],
        );
        expect(buildClipboardText(post)).not.toMatch(/[|{}]/);
        expect(post.patternIds).toContain(angle.id);
      }
    }
  });
});

describe('listOccasionAngles', () => {
  it('inserts the title of an occasion that has no angles of its own', () => {
    const hooks = listOccasionAngles({ title: 'Pi Day $&', tags: ['celebration'] }, 'en').map(
      ({ hook }) => hook,
    );
    expect(hooks).toContain('On the calendar today: Pi Day $&');
  });
});
