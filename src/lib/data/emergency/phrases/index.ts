import ar from "./ar.json";
import as from "./as.json";
import bn from "./bn.json";
import de from "./de.json";
import el from "./el.json";
import en from "./en.json";
import es from "./es.json";
import fil from "./fil.json";
import fr from "./fr.json";
import gu from "./gu.json";
import he from "./he.json";
import hi from "./hi.json";
import id from "./id.json";
import it from "./it.json";
import ja from "./ja.json";
import kn from "./kn.json";
import ko from "./ko.json";
import ml from "./ml.json";
import mr from "./mr.json";
import ms from "./ms.json";
import ne from "./ne.json";
import nl from "./nl.json";
import or from "./or.json";
import pa from "./pa.json";
import pt from "./pt.json";
import ru from "./ru.json";
import si from "./si.json";
import sw from "./sw.json";
import ta from "./ta.json";
import te from "./te.json";
import th from "./th.json";
import tr from "./tr.json";
import ur from "./ur.json";
import vi from "./vi.json";
import zhHans from "./zh-Hans.json";
import zhHant from "./zh-Hant.json";

export type PhraseFile = typeof en;

// prettier-ignore
export const PHRASE_FILES: Record<string, PhraseFile> = {
  ar, as, bn, de, el, en, es, fil, fr, gu, he, hi, id, it, ja, kn, ko, ml, mr, ms, ne, nl, or,
  pa, pt, ru, si, sw, ta, te, th, tr, ur, vi, "zh-Hans": zhHans, "zh-Hant": zhHant,
};
