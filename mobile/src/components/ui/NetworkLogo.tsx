import { faFacebookF } from '@fortawesome/free-brands-svg-icons/faFacebookF';
import { faInstagram } from '@fortawesome/free-brands-svg-icons/faInstagram';
import { faLinkedinIn } from '@fortawesome/free-brands-svg-icons/faLinkedinIn';
import { faPinterestP } from '@fortawesome/free-brands-svg-icons/faPinterestP';
import { faSnapchat } from '@fortawesome/free-brands-svg-icons/faSnapchat';
import { faThreads } from '@fortawesome/free-brands-svg-icons/faThreads';
import { faTiktok } from '@fortawesome/free-brands-svg-icons/faTiktok';
import { faXTwitter } from '@fortawesome/free-brands-svg-icons/faXTwitter';
import { faYoutube } from '@fortawesome/free-brands-svg-icons/faYoutube';
import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { NetworkId } from '../../domain/networks/network';
import { networkColors } from '../../theme/colors';

const LOGOS = {
  instagram: faInstagram,
  tiktok: faTiktok,
  youtube: faYoutube,
  x: faXTwitter,
  linkedin: faLinkedinIn,
  threads: faThreads,
  facebook: faFacebookF,
  pinterest: faPinterestP,
  snapchat: faSnapchat,
};

/** In the units of the logo paths, which are 512 high. */
const RADIUS = 470;

/** Decorative: name the network in text or in the enclosing control's label. */
export const NetworkLogo = memo(function NetworkLogo({
  network,
  size = 24,
}: {
  network: NetworkId;
  size?: number;
}) {
  const [width, height, , , pathData] = LOGOS[network].icon;
  const { background, logo } = networkColors[network];
  const viewBox = [width / 2 - RADIUS, height / 2 - RADIUS, 2 * RADIUS, 2 * RADIUS].join(' ');
  const gradientId = useId();
  const hasGradient = typeof background !== 'string';
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      {hasGradient && (
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
            {background.map((color, index) => (
              <Stop key={index} offset={index / (background.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
      )}
      <Circle
        cx={width / 2}
        cy={height / 2}
        r={RADIUS}
        fill={hasGradient ? `url(#${gradientId})` : background}
      />
      <Path d={String(pathData)} fill={logo} />
    </Svg>
  );
});
