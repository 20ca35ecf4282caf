import type {MigrationInterface, QueryRunner} from 'typeorm';

export class UnsettledRefundIndex1799643913509 implements MigrationInterface {
  name = 'UnsettledRefundIndex1799643913509';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_1d1f173c094d66a586e47dd1fc" ON "payment" ("return_id")
            WHERE return_id IS NOT NULL
                AND status <> 'succeeded'
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1d1f173c094d66a586e47dd1fc"
        `);
  }
}
