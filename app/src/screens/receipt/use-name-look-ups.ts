import {codesToLookUp, withLookedUpName} from '@tsumoreshi/core/editing/lines';
import {useEffect, useState} from 'react';
import {useDraft} from '../../hooks/use-drafts';
import {useOnline} from '../../hooks/use-online';
import {useProductLookup} from '../../hooks/use-product-lookup';
import type {Draft} from '../../models/draft';

/**
 * Looks up doubted names by their printed barcodes, one at a time. Nobody asked for it, so a failure
 * is silent: the names stay doubted, and the next connection or visit goes on from there.
 */
export function useNameLookUps({entryId, lines}: Draft) {
  const {change} = useDraft(entryId);
  const {mutate: lookUp} = useProductLookup();
  const online = useOnline();
  const [answered, setAnswered] = useState<string[]>([]);
  const barcode = codesToLookUp(lines).find(code => !answered.includes(code));

  useEffect(() => {
    if (online && barcode) {
      lookUp(barcode, {
        onSuccess(product) {
          setAnswered(codes => [...codes, barcode]);
          if (product) {
            change(draft => ({
              lines: withLookedUpName(draft.lines, {
                barcode,
                name: product.name,
              }),
            }));
          }
        },
      });
    }
  }, [online, barcode, lookUp, change]);
}
