import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";

import { recordError, runInBackground } from "@/src/lib/log";
import { chooseVoice, type PhoneVoice } from "@/src/lib/text/phone-voices";
import { splitSpeechText } from "@/src/lib/text/speech-chunks";

/** A speech engine that is not running never calls back, so each wait for it has this limit. */
const ENGINE_TIMEOUT_MS = 5000;
/** In code points. Android refuses a text of 4,000 UTF-16 code units. */
const MAX_CHUNK_LENGTH = 1900;

/** Returns the phone's best voice for `language`, or undefined if it has none. */
export async function findPhoneVoice(language: string): Promise<PhoneVoice | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<PhoneVoice[]>((resolve) => {
    timer = setTimeout(() => resolve([]), ENGINE_TIMEOUT_MS);
  });
  try {
    const voices = await Promise.race([Speech.getAvailableVoicesAsync(), timeout]);
    return chooseVoice(voices, language, getLocales()[0].languageTag);
  } catch (error) {
    recordError("list voices", error);
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

function speakChunk(text: string, voice: PhoneVoice, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const startTimer = setTimeout(() => {
      reject(new Error(`voice ${voice.identifier} did not start in ${ENGINE_TIMEOUT_MS} ms`));
      stopEngine();
    }, ENGINE_TIMEOUT_MS);

    function handleEnd(): void {
      clearTimeout(startTimer);
      signal.removeEventListener("abort", stopEngine);
      resolve();
    }
    function stopEngine(): void {
      runInBackground("stop speech", Speech.stop());
      handleEnd();
    }

    signal.addEventListener("abort", stopEngine);
    Speech.speak(text, {
      voice: voice.identifier,
      // Given a tag with a region, Android speaks in the phone's own language.
      language: voice.language.split("-")[0],
      onStart: () => clearTimeout(startTimer),
      onDone: handleEnd,
      onStopped: handleEnd,
      onError(error) {
        reject(error);
        handleEnd();
      },
    });
  });
}

/** Speaks `text` with `voice`. Resolves when it ends or `signal` aborts. */
export async function speakWithPhoneVoice(
  text: string,
  voice: PhoneVoice,
  signal: AbortSignal,
): Promise<void> {
  for (const chunk of splitSpeechText(text, MAX_CHUNK_LENGTH)) {
    if (!signal.aborted) {
      await speakChunk(chunk, voice, signal);
    }
  }
}
