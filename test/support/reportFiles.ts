/** An All Orders report with one shipped US order at `purchasedAt`. */
export function buildOrdersReport(purchasedAt: Date, quantity = '2'): string {
  const row = {
    'amazon-order-id': '111-0000000-0000001',
    'purchase-date': purchasedAt.toISOString(),
    'order-status': 'Shipped',
    'fulfillment-channel': 'Amazon',
    'sales-channel': 'Amazon.com',
    sku: 'MUG',
    quantity,
    'item-price': '41.50',
  };
  return `${Object.keys(row).join('\t')}\n${Object.values(row).join('\t')}\n`;
}

export const INVENTORY_REPORT = 'sku\tasin\tafn-fulfillable-quantity\nMUG\tB000000001\t30\n';
