import { cleanup } from "@testing-library/react-native/pure";

// Must be imported first. Testing Library's own cleanup yields before it unmounts, which lets a
// pending timer or response update the app outside `act`.
afterEach(cleanup);
