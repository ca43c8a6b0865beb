import {renderHook} from '@testing-library/react-native';

import {useActionAfterClose} from './useActionAfterClose';

function requestAction() {
  const action = jest.fn();
  const {result, unmount} = renderHook(() => useActionAfterClose(jest.fn()));
  result.current.closeThenRun(action);
  return {action, onClosed: result.current.onClosed, unmount};
}

it('defers the action while the sheet is closing', () => {
  expect(requestAction().action).not.toHaveBeenCalled();
});

it('runs the action when the sheet is unmounted before it has closed', () => {
  const {action, unmount} = requestAction();
  unmount();
  expect(action).toHaveBeenCalledTimes(1);
});

it('does not run the action again when a closed sheet is unmounted', () => {
  const {action, onClosed, unmount} = requestAction();
  onClosed();
  unmount();
  expect(action).toHaveBeenCalledTimes(1);
});
