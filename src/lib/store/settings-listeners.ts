import i18next from "i18next";

import { pairChanged, setPairLanguage } from "./languages";
import { settingsChanged } from "./settings";
import type { StartListening } from "./types";

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => state.settings.appLang !== i18next.language,
    effect: async (_action, listener) => {
      await i18next.changeLanguage(listener.getState().settings.appLang);
    },
  });

  // The Camera tab translates into the home language, unless the user has picked another target.
  startListening({
    actionCreator: settingsChanged,
    effect: ({ payload: { homeLang } }, { dispatch, getOriginalState }) => {
      const { languages, settings } = getOriginalState();
      if (homeLang && languages.camera.targetLang === settings.homeLang) {
        const pair = setPairLanguage(languages.camera, "targetLang", homeLang);
        dispatch(pairChanged({ name: "camera", pair }));
      }
    },
  });
}
