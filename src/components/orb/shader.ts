import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

/** The canvas is this many times wider than the sphere, which leaves room for the glow and the swell. */
export const CANVAS_SCALE = 1.6;
/** Every frequency in the shader is a multiple of 0.1, so `time` wraps at this period without a jump. */
export const TIME_PERIOD = 20 * Math.PI;
/** The first frame, and the only one while animation is off. It shows all three colors. */
export const STILL_FRAME_TIME = 9.3;

const SOURCE = `
uniform float canvasSize;
uniform float time;
uniform float swell;
uniform float swirl;
uniform float alert;

half4 main(float2 position) {
  float2 point = (position / canvasSize * 2.0 - 1.0) * ${CANVAS_SCALE};
  float angle = atan(point.y, point.x + 0.00001);
  float ripple = 0.040 * sin(3.0 * angle + time * 1.9) + 0.028 * sin(2.0 * angle - time * 1.4);
  float2 disc = point / (1.0 + swell * (0.09 + ripple));
  float radius = length(disc);
  float depth = sqrt(max(0.0, 1.0 - radius * radius));

  float twist = time * 0.1 + (0.7 + swirl * 3.2) * depth * depth;
  float2 twisted = float2x2(cos(twist), -sin(twist), sin(twist), cos(twist)) * disc;
  float3 flow = float3(twisted, depth) * 1.45;
  flow += 0.58 * sin(flow.yzx * 1.6 + time * float3(0.5, 0.4, 0.6) + float3(0.4, 2.1, 4.0));
  flow += 0.34 * sin(flow.zxy * 2.1 - time * float3(0.4, 0.7, 0.3) + float3(3.1, 0.9, 1.6));
  float violetField = sin(flow.x * 1.9 + flow.y * 1.0 + 0.6);
  float cyanField = 0.75 * sin(flow.y * 2.2 - flow.z * 1.4 + flow.x * 0.7 + 2.6) - 0.30 * (disc.x + disc.y * 0.6);

  float3 color = mix(float3(0.06, 0.36, 1.0), float3(0.60, 0.33, 1.0), smoothstep(-0.9, 0.9, violetField));
  color = mix(color, float3(0.34, 0.90, 1.0), smoothstep(-0.25, 1.05, cyanField));
  float ribbon = (cyanField - 0.12) * 4.2;
  color = mix(color, float3(0.92, 0.66, 1.0), exp(-ribbon * ribbon) * smoothstep(-0.5, 1.0, violetField) * 0.7);
  float light = clamp(dot(float3(disc, depth), normalize(float3(-0.45, -0.6, 0.66))), 0.0, 1.0);
  color = color * (0.92 + 0.14 * light) + 0.30 * pow(light, 16.0);
  color = mix(color, float3(0.48, 0.76, 1.0), pow(1.0 - depth, 2.6) * 0.85);
  float3 amber = mix(float3(1.0, 0.42, 0.04), float3(1.0, 0.85, 0.40), smoothstep(0.25, 0.9, color.g));
  color = clamp(mix(color, amber, alert), 0.0, 1.0);

  float edgeWidth = 2.0 * ${CANVAS_SCALE} / canvasSize;
  float coverage = 1.0 - smoothstep(1.0 - edgeWidth, 1.0 + edgeWidth * 0.5, radius);
  float glow = exp(-max(radius - 1.0, 0.0) * 6.0) * (0.50 + 0.2 * swell);
  glow *= 1.0 - smoothstep(1.15, ${CANVAS_SCALE}, length(point));
  float3 glowColor = mix(float3(0.22, 0.46, 1.0), float3(1.0, 0.58, 0.0), alert);
  return half4(mix(float4(glowColor * glow, glow), float4(color, 1.0), coverage));
}`;

function compileShader(): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(SOURCE);
  if (!effect) throw new Error('the orb shader does not compile');
  return effect;
}

export const orbShader = compileShader();
