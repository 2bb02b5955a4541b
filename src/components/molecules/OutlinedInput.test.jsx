import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { OutlinedInput } from './OutlinedInput';

async function renderInput(props) {
  const ref = createRef();
  await renderComponent(<OutlinedInput ref={ref} label="Duration" value="30 min" {...props} />);
  // The mock of TextInput shares its methods between instances.
  const nativeInput = Object.assign(ref.current, { setSelection: jest.fn(), focus: jest.fn() });
  return { input: screen.getByLabelText('Duration'), nativeInput };
}

function emitKeyboardEvent(name) {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 480, height: 320 } }));
}

describe('selectTextOnFocus', () => {
  it('does not reach the Android input, which would select typed text at its next layout', async () => {
    const { input } = await renderInput({ selectTextOnFocus: true });

    expect(input).toHaveProp('selectTextOnFocus', Platform.select({ ios: true, android: false }));
  });

  it('selects the text on Android when the input gains focus', async () => {
    const { input, nativeInput } = await renderInput({ selectTextOnFocus: true });

    fireEvent(input, 'focus');

    expect(nativeInput.setSelection.mock.calls).toEqual(Platform.select({ ios: [], android: [[0, 6]] }));
  });

  it('leaves the cursor alone when it is not set', async () => {
    const { input, nativeInput } = await renderInput();

    fireEvent(input, 'focus');

    expect(nativeInput.setSelection).not.toHaveBeenCalled();
  });
});

describe('autoFocus', () => {
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('focuses at once while the keyboard is closed', async () => {
    const { input } = await renderInput({ autoFocus: true });

    expect(input).toHaveProp('autoFocus', true);
  });

  it('does not take over an open keyboard on Android', async () => {
    emitKeyboardEvent('keyboardDidShow');

    const { input } = await renderInput({ autoFocus: true });

    expect(input).toHaveProp('autoFocus', Platform.select({ ios: true, android: false }));
  });

  it('focuses on Android the first time that the open keyboard closes', async () => {
    emitKeyboardEvent('keyboardDidShow');
    const { nativeInput } = await renderInput({ autoFocus: true });

    ['keyboardDidHide', 'keyboardDidShow', 'keyboardDidHide'].forEach(emitKeyboardEvent);

    expect(nativeInput.focus).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});
