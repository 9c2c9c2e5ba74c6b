import { createGuide } from '@test/factories/guide';
import { createTestRepository } from '@test/factories/repository';
import { createResource } from '@test/factories/resource';

it("lists the feed's guides in its order", async () => {
  const guides = [createGuide({ id: 'second' }), createGuide({ id: 'first' })];
  const repository = await createTestRepository([createResource()], { guides });

  expect(await repository.listGuides()).toEqual(guides);
});
