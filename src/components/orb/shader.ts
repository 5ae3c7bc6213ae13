import { Skia, type SkRuntimeEffect } from '@shopify/react-native-skia';

/** The canvas is this many times wider than the sphere, which leaves room for the glow and the swell. */
export const CANVAS_SCALE = 1.6;
/** Every frequency in the shader is a multiple of 0.1, so `time` wraps at this period without a jump. */
export const TIME_PERIOD = 20 * Math.PI;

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

  float twist = time * 0.1 + swirl * 3.2 * depth * depth;
  float2 twisted = float2x2(cos(twist), -sin(twist), sin(twist), cos(twist)) * disc;
  float3 flow = float3(twisted, depth) * 1.2;
  flow += 0.62 * sin(flow.yzx * 1.7 + time * float3(0.5, 0.4, 0.6) + float3(0.4, 2.1, 4.0));
  flow += 0.30 * sin(flow.zxy * 2.3 - time * float3(0.4, 0.7, 0.3) + float3(3.1, 0.9, 1.6));
  float violetField = sin(flow.x * 2.0 + flow.y * 1.1 + 0.6);
  float cyanField = sin(flow.y * 2.3 - flow.z * 1.5 + flow.x * 0.7 + 2.6);

  float3 color = mix(float3(0.05, 0.33, 1.0), float3(0.58, 0.31, 1.0), smoothstep(-0.55, 0.75, violetField));
  color = mix(color, float3(0.33, 0.88, 1.0), smoothstep(0.05, 1.0, cyanField));
  float ribbon = (cyanField - 0.2) * 4.5;
  color += float3(0.42, 0.20, 0.22) * exp(-ribbon * ribbon) * smoothstep(-0.3, 0.8, violetField) * 0.8;
  float3 normal = float3(disc, depth);
  float light = max(0.0, dot(normal, normalize(float3(-0.45, -0.6, 0.66))));
  color = color * (0.86 + 0.18 * light) + 0.24 * pow(min(light, 1.0), 22.0);
  color = mix(color, float3(0.45, 0.72, 1.0), pow(1.0 - depth, 3.0) * 0.75);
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
