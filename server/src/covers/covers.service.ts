import {Injectable} from '@nestjs/common';
import {readFile} from 'node:fs/promises';
import {DataSource} from 'typeorm';
import type {Actor} from '../auth/actor.js';
import {NotFoundError} from '../common/errors.js';
import type {TemporaryFile} from '../common/file-upload.js';
import type {CoverSize} from '../domain/covers.js';
import {incrementCounter} from '../shops/shop-counters.js';
import {StockService} from '../stock/stock.service.js';
import {Title} from '../titles/title.entity.js';
import {Cover} from './cover.entity.js';
import {resizeCover} from './resize-cover.js';

@Injectable()
export class CoversService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly stock: StockService,
  ) {}

  async getCoverImage(id: string, size: CoverSize): Promise<Buffer> {
    const cover = await this.dataSource.manager.findOne(Cover, {select: {id: true, [size]: true}, where: {id}});
    if (!cover) throw new NotFoundError('Cover', id);
    return cover[size];
  }

  async uploadCover(actor: Actor, titleId: string, file: TemporaryFile): Promise<Title> {
    const images = await resizeCover(await readFile(file.path));
    return this.replaceCover(actor, titleId, {id: crypto.randomUUID(), ...images});
  }

  deleteCover(actor: Actor, titleId: string): Promise<Title> {
    return this.replaceCover(actor, titleId, null);
  }

  private replaceCover({shop}: Actor, titleId: string, cover: Cover | null): Promise<Title> {
    return this.dataSource.transaction(async manager => {
      const {coverId: previousCoverId} = await this.stock.lockTitle(manager, shop.id, titleId);
      if (cover) await manager.insert(Cover, cover);
      const changeVersion = await incrementCounter(manager, shop.id, 'changeVersion');
      await manager.update(Title, titleId, {coverId: cover?.id ?? null, changeVersion, updatedAt: new Date()});
      if (previousCoverId) await manager.delete(Cover, previousCoverId);
      return manager.findOneByOrFail(Title, {id: titleId});
    });
  }
}
