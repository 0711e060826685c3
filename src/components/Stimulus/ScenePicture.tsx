import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { radius } from '../../constants/theme';
import type { Size } from '../../utils/fit';
import { describeScene, type Scene, SCENE_SIZE, sceneSvg } from '../../utils/sceneArt';

export function ScenePicture({ scene, box }: { scene: Scene; box: Size }): ReactNode {
  const scale = Math.min(box.width / SCENE_SIZE.width, box.height / SCENE_SIZE.height);
  return (
    <View accessible role="img" aria-label={describeScene(scene)} style={styles.frame}>
      <SvgXml xml={sceneSvg(scene)} width={SCENE_SIZE.width * scale} height={SCENE_SIZE.height * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
});
