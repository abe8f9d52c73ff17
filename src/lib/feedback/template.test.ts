import {
  countCharacters,
  findUnknownPlaceholders,
  insertPlaceholder,
  renderTemplate,
} from './template';

test('each unknown placeholder is reported once', () => {
  const text = '{price} {order_id} {price} {{order_id}} {Order_ID}';
  expect(findUnknownPlaceholders(text)).toEqual(['{price}', '{{order_id}}', '{Order_ID}']);
});

test('a placeholder inside a value stays text', () => {
  const values = { buyer_first_name: 'Sam', product_name: '$& {order_id}', order_id: '1' };
  expect(renderTemplate('{product_name} {order_id}', values)).toBe('$& {order_id} 1');
});

test('a placeholder replaces the selection', () => {
  expect(insertPlaceholder('Order X.', 'order_id', { start: 6, end: 7 })).toEqual({
    text: 'Order {order_id}.',
    cursorIndex: 16,
  });
});

test('a surrogate pair counts as one character', () => {
  expect(countCharacters('a😀')).toBe(2);
});
