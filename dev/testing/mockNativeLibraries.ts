import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without a layout engine FlashList measures nothing and renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 70 }),
  };
});

// React Native's own mock never calls `onDismiss`, which iOS does after the closing animation.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const React = jest.requireActual('react');
  function Modal({ visible, onDismiss, children, ...props }) {
    const { Platform, View } = jest.requireActual('react-native');
    React.useEffect(() => {
      if (!visible && Platform.OS === 'ios') onDismiss();
    }, [visible, onDismiss, Platform.OS]);
    const { jsx } = jest.requireActual('react/jsx-runtime');
    return visible ? jsx(View, { ...props, testID: 'sheet', children }) : null;
  }
  return { __esModule: true, default: Modal };
});
