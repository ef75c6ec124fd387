import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { Stroke } from './Stroke';

const HOOK = 'M9.6 6.2A2.4 2.4 0 1 1 13.2 8.3C12.4 8.8 12 9.3 12 10.4';
const BODY = 'M12 10.4L21 16.2C22.4 17.1 21.8 19 20.2 19H3.8C2.2 19 1.6 17.1 3 16.2Z';

interface HangerGlyphProps {
  color: string;
  isFilled?: boolean;
}

/** A line icon of a hanger in a 24-point square. Ionicons has none. */
export function HangerGlyph({ color, isFilled }: HangerGlyphProps): ReactElement {
  return (
    <>
      <Stroke path={HOOK + BODY} color={color} width={1.5} />
      {isFilled ? <Path path={BODY} color={color} /> : null}
    </>
  );
}
