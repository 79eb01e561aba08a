import { View } from 'react-native';

import type { ComparableSale, Property } from '@/api';
import { formatCount, formatEuros, formatPricePerM2, formatSurface } from '@/lib/format';

import { Figure, FigureRow, Footnote } from '../FigureRow';
import { describeSaleContext } from './salesSummary';

interface SalesListProps {
  sales: ComparableSale[];
  property: Property;
}

export function SalesList({ sales, property }: SalesListProps) {
  return (
    <View className="mt-2">
      {sales.map((sale, index) => {
        const rooms = sale.rooms ? [formatCount(sale.rooms, 'room')] : [];
        return (
          <FigureRow
            key={index}
            title={[formatEuros(sale.price), formatSurface(sale.surfaceM2), ...rooms].join(' · ')}
            subtitle={describeSaleContext(sale, property)}
            isFirst={index === 0}
          >
            <Figure>{formatPricePerM2(sale.priceM2)}</Figure>
          </FigureRow>
        );
      })}
      <Footnote>
        Notarised sales of the same type and a similar surface, from the last three years of public
        records (DVF).{property.isPositionApproximate && ' This listing gives no exact position.'}
      </Footnote>
    </View>
  );
}
