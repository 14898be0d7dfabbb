import type { SpeakerGender, Voice } from "@lehja/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/src/lib/components/card";
import { LanguageSheet } from "@/src/lib/components/languages/language-sheet";
import { ListRow, SwitchRow } from "@/src/lib/components/list-row";
import { ModeSheet } from "@/src/lib/components/modes/mode-list";
import { SectionTitle } from "@/src/lib/components/section-title";
import { useLanguageName } from "@/src/lib/hooks/use-language-name";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { openPaywall } from "@/src/lib/navigation";
import { selectIsPro } from "@/src/lib/store/account";
import { selectMode, selectVoice, settingsChanged } from "@/src/lib/store/settings";

import { AllergySheet } from "./allergy-sheet";
import { OptionSetting } from "./option-setting";

export function TranslationSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useLanguageName();
  const { homeLang, speakerGender, allergies, autoPlay } = useAppSelector(
    (state) => state.settings,
  );
  const isPro = useAppSelector(selectIsPro);
  const mode = useAppSelector(selectMode);
  const voice = useAppSelector(selectVoice);
  const [openSheet, setOpenSheet] = useState<"language" | "mode" | "allergies" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const allergyNames = allergies.map((allergen) => t(`allergens.${allergen}`)).join(", ");

  function changeVoice(selectedVoice: Voice): void {
    if (selectedVoice === "premium" && !isPro) {
      openPaywall("voice");
    } else {
      dispatch(settingsChanged({ voice: selectedVoice }));
    }
  }

  return (
    <View>
      <SectionTitle title={t("settings.translationSection")} />
      <RowGroup>
        <ListRow
          icon="home-outline"
          label={t("settings.homeLanguage")}
          value={getName(homeLang)}
          onPress={() => setOpenSheet("language")}
        />
        <ListRow
          icon="chat-outline"
          label={t("settings.defaultMode")}
          value={t(`modes.${mode}.name`)}
          onPress={() => setOpenSheet("mode")}
        />
        <OptionSetting<SpeakerGender | null>
          icon="account-outline"
          label={t("settings.speaker")}
          options={[
            {
              value: "female",
              label: t("settings.speakers.female"),
              description: t("settings.speakers.femaleExample"),
            },
            {
              value: "male",
              label: t("settings.speakers.male"),
              description: t("settings.speakers.maleExample"),
            },
            { value: null, label: t("settings.speakers.unset") },
          ]}
          value={speakerGender}
          onChange={(value) => dispatch(settingsChanged({ speakerGender: value }))}
        />
        <ListRow
          icon="peanut-outline"
          label={t("settings.allergies")}
          value={allergyNames || t("settings.noAllergies")}
          onPress={() => setOpenSheet("allergies")}
        />
        <OptionSetting
          icon="account-voice"
          label={t("settings.voice")}
          options={[
            {
              value: "standard",
              label: t("settings.voices.standard"),
              description: t("settings.voices.standardDescription"),
            },
            {
              value: "premium",
              label: t("settings.voices.premium"),
              description: t("settings.voices.premiumDescription"),
              isLocked: !isPro,
            },
          ]}
          value={voice}
          onChange={changeVoice}
        />
        <SwitchRow
          icon="play-circle-outline"
          label={t("settings.autoPlay")}
          isOn={autoPlay}
          onChange={(isOn) => dispatch(settingsChanged({ autoPlay: isOn }))}
        />
      </RowGroup>
      {openSheet === "language" && (
        <LanguageSheet
          title={t("settings.homeLanguage")}
          selectedTag={homeLang}
          onSelect={(tag) => dispatch(settingsChanged({ homeLang: tag }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "mode" && <ModeSheet onClose={closeSheet} />}
      {openSheet === "allergies" && <AllergySheet onClose={closeSheet} />}
    </View>
  );
}
