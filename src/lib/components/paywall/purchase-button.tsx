import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { useAsyncAction } from "@/src/lib/hooks/use-async-action";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import type { Product } from "@/src/lib/services/billing";
import { selectIsSignedIn } from "@/src/lib/store/account";
import { buyProduct } from "@/src/lib/store/purchase-thunks";

/** Buys `product`, or sends a guest to sign in first. */
export function PurchaseButton({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { isRunning, failure, runAction } = useAsyncAction("purchase");

  if (!isSignedIn) {
    return (
      <>
        <AppText variant="small" color="textSecondary" style={styles.hint}>
          {t("paywall.signInRequired")}
        </AppText>
        <Button label={t("paywall.signIn")} onPress={() => router.navigate("/sign-in")} />
      </>
    );
  }
  return (
    <>
      {failure && <Notice tone="danger" message={t("paywall.purchaseFailed")} />}
      <Button
        label={t("paywall.buy", {
          product: t(`paywall.products.${product.id}.name`),
          price: product.price,
        })}
        isBusy={isRunning}
        onPress={() => runAction(() => dispatch(buyProduct(product.id)))}
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: "center" } });
