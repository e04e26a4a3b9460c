import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createFakeMedia } from './fakeMedia';

/** Selects the date that the user enters as `fireEvent.changeText(screen.getByLabelText('Date picker'), isoDate)`. */
function FakeDatePicker({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={(isoDate) => onSelect(new Date(`${isoDate}T12:00`))} />;
}

export function createFakeServices() {
  return {
    apiUrl: null,
    appVersion: '1.0.0',
    DatePicker: FakeDatePicker,
    files: { shareRemoteFile: jest.fn(async () => {}), shareTextFile: jest.fn(async () => {}) },
    generateUuid: randomUUID,
    getDeviceId: async () => 'test-device',
    interceptBackButton: jest.fn(() => () => {}),
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    media: createFakeMedia(),
    pushService: { getPermission: async () => 'granted' },
    shareText: jest.fn(async () => {}),
    SheetTextInput: TextInput,
  };
}
