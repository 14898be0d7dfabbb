import {
  createContext,
  Fragment,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from "react";

type ContentsById = Record<string, ReactNode>;

const SetContentsContext = createContext<Dispatch<SetStateAction<ContentsById>> | null>(null);

/** Like the real provider, it renders each sheet's content beside the screens, outside their contexts. */
function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const [contents, setContents] = useState<ContentsById>({});
  return (
    <SetContentsContext value={setContents}>
      {children}
      {Object.entries(contents).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </SetContentsContext>
  );
}

function BottomSheetModal({ children }: PropsWithChildren) {
  const setContents = use(SetContentsContext);
  const id = useId();
  useEffect(() => {
    setContents?.((contents) => ({ ...contents, [id]: children }));
    return () => setContents?.((contents) => ({ ...contents, [id]: null }));
  }, [setContents, id, children]);
  return null;
}

export const sheetPortalMock = { BottomSheetModalProvider, BottomSheetModal };
