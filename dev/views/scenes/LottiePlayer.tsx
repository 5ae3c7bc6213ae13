import { DotLottieReact, type DotLottie } from '@lottiefiles/dotlottie-react';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { LottiePlayerProps } from '../../../src/services/scenes';

const RENDER_CONFIG = { autoResize: true, freezeOnOffscreen: false };

/** The player that lottie-react-native uses in browsers, where its wrapper does not support `progress`. */
export function LottiePlayer({ animation, progress, onLoad }: LottiePlayerProps): ReactElement {
  const [player, setPlayer] = useState<DotLottie | null>(null);
  const json = useMemo(() => JSON.stringify(animation), [animation]);

  useEffect(() => {
    if (player?.isLoaded) onLoad();
    player?.addEventListener('load', onLoad);
    return () => player?.removeEventListener('load', onLoad);
  }, [onLoad, player]);

  useAnimatedReaction(
    () => progress.get(),
    value => player?.setFrame(value * (player.totalFrames - 1)),
    [player],
  );

  return (
    <DotLottieReact
      data={json}
      dotLottieRefCallback={setPlayer}
      renderConfig={RENDER_CONFIG}
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
