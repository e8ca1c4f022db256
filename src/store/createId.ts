import uuid from 'react-native-uuid';

export const createId = (): string => uuid.v4();
