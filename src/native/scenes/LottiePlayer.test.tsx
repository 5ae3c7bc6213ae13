import { render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { createSceneServices } from '.';

test('the native view gets the document and the progress, and runs no clock of its own', () => {
  const { LottiePlayer } = createSceneServices();
  const animation = { v: '5.7.0', fr: 30, layers: [] };
  const onLoad = jest.fn();
  render(<LottiePlayer animation={animation} progress={makeMutable(0.25)} onLoad={onLoad} />);
  const { props } = screen.root;
  expect(props).toMatchObject({ sourceJson: JSON.stringify(animation), progress: 0.25 });
  expect(props.autoPlay).toBeFalsy();
  props.onAnimationLoaded();
  expect(onLoad).toHaveBeenCalledTimes(1);
});
