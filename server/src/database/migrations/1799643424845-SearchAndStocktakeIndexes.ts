import type {MigrationInterface, QueryRunner} from 'typeorm';

export class SearchAndStocktakeIndexes1799643424845 implements MigrationInterface {
  name = 'SearchAndStocktakeIndexes1799643424845';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE INDEX search_word_suffix_index ON search_word (shop_id, right(word, 2))');
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cb6c53bdfac90ca0f593d5afba"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7a3a3a87c38acc6ff2caf9a74b" ON "stock_movement" ("at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dbb6ce3c5175afe966dbbe31bc" ON "sale_line" ("title_id", "sale_id")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX search_word_suffix_index');
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dbb6ce3c5175afe966dbbe31bc"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7a3a3a87c38acc6ff2caf9a74b"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_cb6c53bdfac90ca0f593d5afba" ON "sale_line" USING btree ("title_id")
        `);
  }
}
