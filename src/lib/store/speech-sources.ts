import type { SpeakRequest } from "@lehja/contract";
import { randomUUID } from "expo-crypto";

import { toFailure } from "@/src/lib/api/request-error";
import { playAudioFile } from "@/src/lib/services/audio-player";
import { findPhoneVoice, speakWithPhoneVoice } from "@/src/lib/services/phone-speech";

import { downloadEnded, downloadStarted, serverVoiceFailed, type Utterance } from "./playback";
import { selectVoice } from "./settings";
import type { AppThunk } from "./types";

/** How long the premium voice may take before the phone's voice speaks instead. */
const PREMIUM_TIMEOUT = { baseMs: 2000, perCharacterMs: 10, maxMs: 6000 };
/** For this long after the server failed, the phone's voice speaks without that wait. */
const PREMIUM_BACKOFF_MS = 60_000;

/** One way to speak an utterance. It rejects if it cannot. */
type SpeechSource = () => Promise<void>;

function playAudio(audio: Uint8Array<ArrayBuffer>, signal: AbortSignal): AppThunk {
  return async (_dispatch, _getState, { fileStorage }) => {
    // iOS takes the format from the extension.
    const uri = await fileStorage.writeCacheFile(`speech-${randomUUID()}.wav`, audio);
    try {
      await playAudioFile(uri, signal);
    } finally {
      fileStorage.deleteFile(uri);
    }
  };
}

/** `signal` stops the whole playback. `downloadSignal` aborts only the request. */
function playServerVoice(
  request: SpeakRequest,
  signal: AbortSignal,
  downloadSignal = signal,
): AppThunk {
  return async (dispatch, _getState, { api, speechCache }) => {
    let audio: Uint8Array<ArrayBuffer>;
    dispatch(downloadStarted());
    try {
      audio = (await api.synthesizeSpeech(request, downloadSignal)).bytes;
    } catch (error) {
      if (!signal.aborted && toFailure(error).code !== "language_unsupported") {
        dispatch(serverVoiceFailed(Date.now()));
      }
      throw error;
    } finally {
      if (!signal.aborted) {
        dispatch(downloadEnded());
      }
    }
    speechCache.addAudio(request, audio);
    await dispatch(playAudio(audio, signal));
  };
}

function addPremiumTimeout(signal: AbortSignal, text: string): AbortSignal {
  const { baseMs, perCharacterMs, maxMs } = PREMIUM_TIMEOUT;
  const timeoutMs = Math.min(maxMs, baseMs + perCharacterMs * text.length);
  return AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]);
}

/** Returns the ways to speak `utterance` now, in the order to try them. */
export function listSpeechSources(
  { text, language }: Utterance,
  signal: AbortSignal,
): AppThunk<Promise<SpeechSource[]>> {
  return async (dispatch, getState, { speechCache }) => {
    const phoneVoice = await findPhoneVoice(language);
    const { device, playback } = getState();
    const request = { text, lang: language, voice: selectVoice(getState()) };
    const cachedAudio = speechCache.findAudio(request);
    const isServerResponsive =
      device.isOnline && Date.now() - playback.serverFailedAt >= PREMIUM_BACKOFF_MS;

    const sources: SpeechSource[] = [];
    if (cachedAudio) {
      sources.push(() => dispatch(playAudio(cachedAudio, signal)));
    } else if (request.voice === "premium" && phoneVoice && isServerResponsive) {
      sources.push(() =>
        dispatch(playServerVoice(request, signal, addPremiumTimeout(signal, text))),
      );
    }
    if (phoneVoice) {
      sources.push(() => speakWithPhoneVoice(text, phoneVoice, signal));
    }
    if (device.isOnline) {
      // With no fallback voice, only the request's own timeout applies.
      sources.push(() => dispatch(playServerVoice(request, signal)));
    }
    return sources;
  };
}
