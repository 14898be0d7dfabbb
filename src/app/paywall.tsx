import { modeSchema, type ProductId } from "@lehja/contract";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/lib/components/button";
import { IconButton } from "@/src/lib/components/icon-button";
import { LoadingRow } from "@/src/lib/components/loading-row";
import { Notice } from "@/src/lib/components/notice";
import { ProSummary } from "@/src/lib/components/paywall/pro-summary";
import { ProductOption } from "@/src/lib/components/paywall/product-option";
import { PurchaseButton } from "@/src/lib/components/paywall/purchase-button";
import { RestoreButton } from "@/src/lib/components/paywall/restore-button";
import { ScreenContainer } from "@/src/lib/components/screen-container";
import { ScreenScrollView } from "@/src/lib/components/screen-scroll-view";
import { useServices } from "@/src/lib/contexts/services";
import { useAsyncValue } from "@/src/lib/hooks/use-async-value";
import { useAppDispatch, useAppSelector } from "@/src/lib/hooks/use-store";
import { closeScreen } from "@/src/lib/navigation";
import { selectIsPro } from "@/src/lib/store/account";
import { settingsChanged } from "@/src/lib/store/settings";
import { SCREEN_PADDING } from "@/src/lib/theme";
import { showToast } from "@/src/lib/toast";

/** Once the user is on Pro, selects the mode that `reason` names, if any, and returns to the previous screen. */
function useCloseOnUpgrade(reason: string | undefined): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);

  useFocusEffect(
    useCallback(() => {
      if (!isPro) {
        return;
      }
      const mode = modeSchema.safeParse(reason).data;
      if (mode) {
        dispatch(settingsChanged({ mode }));
      }
      showToast(t("paywall.unlocked"));
      closeScreen();
    }, [dispatch, isPro, reason, t]),
  );
}

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const catalog = useAsyncValue(useServices().billing.getProducts);
  const [selectedId, setSelectedId] = useState<ProductId>("yearly");
  const products = catalog.status === "done" ? catalog.value : [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  useCloseOnUpgrade(reason);

  return (
    <ScreenContainer>
      <View style={styles.header}>
        <IconButton icon="close" label={t("actions.close")} onPress={closeScreen} />
        <RestoreButton />
      </View>
      <ScreenScrollView>
        <ProSummary reason={reason} />
        {catalog.status === "loading" && <LoadingRow label={t("paywall.loading")} />}
        {catalog.status === "failed" && (
          <Notice
            tone="danger"
            message={t("paywall.pricesFailed")}
            actions={[{ label: t("actions.retry"), onPress: catalog.retry }]}
          />
        )}
        {catalog.status === "done" && products.length === 0 && (
          <Notice message={t("paywall.unavailable")} />
        )}
        {products.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </ScreenScrollView>
      <View style={styles.footer}>
        {selectedProduct && <PurchaseButton product={selectedProduct} />}
        <Button
          variant="dangerText"
          label={t("paywall.emergencyLink")}
          onPress={() => router.navigate("/emergency")}
          style={styles.emergencyLink}
        />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "space-between", padding: 4 },
  footer: { gap: 4, paddingHorizontal: SCREEN_PADDING, paddingTop: 4 },
  emergencyLink: { paddingHorizontal: 0 },
});
