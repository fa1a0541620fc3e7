jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// pager-view ships no Jest setup, and its commands need a native view.
jest.mock('react-native-pager-view', () => ({
  __esModule: true,
  default: class PagerView extends require('react').Component {
    setPageWithoutAnimation() {}

    render() {
      return this.props.children;
    }
  },
}));
