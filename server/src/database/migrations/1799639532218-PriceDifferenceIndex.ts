import type {MigrationInterface, QueryRunner} from 'typeorm';

export class PriceDifferenceIndex1799639532218 implements MigrationInterface {
  name = 'PriceDifferenceIndex1799639532218';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_0a5fbdc7cf3175813d3ca2412d" ON "sale_line" ("sale_id")
            WHERE unit_price <> list_price
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0a5fbdc7cf3175813d3ca2412d"
        `);
  }
}
