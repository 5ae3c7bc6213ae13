import { deferService } from './deferService';

test('creates the service once, on the first property read', () => {
  const createService = jest.fn(() => ({ version: '1.0.0', getCount: () => 3 }));
  const services = { ...{ counter: deferService(createService) } };
  expect(createService).not.toHaveBeenCalled();

  expect([services.counter.version, services.counter.getCount()]).toEqual(['1.0.0', 3]);
  expect(createService).toHaveBeenCalledTimes(1);
});
