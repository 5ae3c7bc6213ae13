import { Canvas, Fill, Shader, Skia } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { buildShaderSource } from '../shader';
import { STAGE_HEIGHT } from '../stage';
import type { SceneShader, Size } from '../types';

interface ShaderLayerProps extends Size {
  shader: SceneShader;
  progress: SharedValue<number>;
}

/** Draws `shader` on a canvas of its own resolution, which the compositor scales to `width` and `height`. */
export const ShaderLayer = memo(function ShaderLayer({
  shader,
  progress,
  width,
  height,
}: ShaderLayerProps): ReactElement {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(buildShaderSource(shader)), [shader]);
  const scale = Math.min(1, (STAGE_HEIGHT * shader.resolution) / (height * PixelRatio.get()));
  const canvasWidth = Math.ceil(width * scale);
  const canvasHeight = Math.ceil(height * scale);
  const uniforms = useDerivedValue(() => ({ size: [canvasWidth, canvasHeight], progress: progress.get() }));
  if (!effect) throw new Error('shader.source is not valid SkSL');

  const canvasSize = { width: canvasWidth, height: canvasHeight };
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View style={{ ...canvasSize, transform: [{ scaleX: width / canvasWidth }, { scaleY: height / canvasHeight }] }}>
        <Canvas style={canvasSize}>
          <Fill>
            <Shader source={effect} uniforms={uniforms} />
          </Fill>
        </Canvas>
      </View>
    </View>
  );
});
