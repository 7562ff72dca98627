import { ApiStandIn } from '@/dev/api-stand-in/ApiStandIn';

/** Runs for the duration of each test file, and is reset after each test. */
export const apiStandIn = new ApiStandIn();

beforeAll(() => apiStandIn.start());
afterEach(() => apiStandIn.reset());
afterAll(() => apiStandIn.stop());
