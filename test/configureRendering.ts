import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5000 });

// Responses arrive over a real socket, at moments that no `act` call can enclose.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
