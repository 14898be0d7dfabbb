import { registerRootComponent } from "expo";

import { createPhoneServices } from "@/src/lib/services/phone-services";

import { AppRoot } from "./app-root";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built");
}
const services = createPhoneServices(apiUrl);

registerRootComponent(() => <AppRoot services={services} />);
