import { memoize } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { color, radius } from '../../constants/theme';
import { pictureSvg } from '../../utils/pictureArt';

const ART_SHARE = 0.76;

const artOf = memoize((name: string) => parse(pictureSvg(name)));

/** An everyday object on its square tile. Being vector art, it is whole on its first frame. */
export const Picture = memo(function Picture({ name, side }: { name: string; side: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={name} style={[styles.tile, { width: side, height: side }]}>
      <SvgAst ast={artOf(name)} override={{ width: side * ART_SHARE, height: side * ART_SHARE }} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: color.tile,
  },
});
