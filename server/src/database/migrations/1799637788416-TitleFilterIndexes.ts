import type {MigrationInterface, QueryRunner} from 'typeorm';

export class TitleFilterIndexes1799637788416 implements MigrationInterface {
  name = 'TitleFilterIndexes1799637788416';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_34c4d3a4a924d4ff0f9d18f830" ON "title" ("shop_id", "sort_title", "id")
            WHERE archived
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a13ed8abb28b908c271012cc54" ON "title" ("shop_id", "sort_title", "id")
            WHERE on_hand < 0
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_559b38e30005362b49ca0d2a45" ON "title" ("shop_id", "sort_title", "id")
            WHERE on_hand - reserved <= reorder_level
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_559b38e30005362b49ca0d2a45"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a13ed8abb28b908c271012cc54"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_34c4d3a4a924d4ff0f9d18f830"
        `);
  }
}
