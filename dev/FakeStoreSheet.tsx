import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { AppText } from '../app/components/AppText.tsx';
import { Button } from '../app/components/Button.tsx';
import { Card } from '../app/components/Card.tsx';
import { SPACING } from '../app/constants/layout.ts';
import { createThemedStyles } from '../app/hooks/useTheme.ts';
import { useFakeStore } from './fakeBilling.ts';

/** Stands in for the store's payment sheet. */
export function FakeStoreSheet(): ReactNode {
  const styles = useStyles();
  const request = useFakeStore((state) => state.request);
  if (!request) return null;

  const { receipt, resolvePurchase } = request;
  const cancelPurchase = (): void => resolvePurchase({ status: 'canceled' });
  return (
    <Modal transparent onRequestClose={cancelPurchase}>
      <View style={styles.backdrop}>
        <Card style={styles.sheet}>
          <AppText variant="title">Test store</AppText>
          <AppText color="secondaryText">Buy {receipt.productId}. No money is charged.</AppText>
          <Button
            label="Approve payment"
            onPress={() => resolvePurchase({ status: 'approved', receipt })}
          />
          <Button
            label="Refuse payment"
            variant="secondary"
            onPress={() =>
              resolvePurchase({ status: 'refused', message: 'Your card was declined.' })
            }
          />
          <Button label="Cancel" variant="text" onPress={cancelPurchase} />
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: { gap: SPACING.md, margin: SPACING.lg, marginBottom: SPACING.xxl },
}));
