import { codegenNativeComponent, type CodegenTypes, type ViewProps } from 'react-native';

interface NativeProps extends ViewProps {
  widgetId: CodegenTypes.Int32;
}

export default codegenNativeComponent<NativeProps>('HostedWidget');
