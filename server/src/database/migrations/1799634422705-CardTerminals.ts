import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CardTerminals1799634422705 implements MigrationInterface {
  name = 'CardTerminals1799634422705';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "card_terminal" (
                "shop_id" uuid NOT NULL,
                "terminal_id" text NOT NULL,
                "till_id" uuid NOT NULL,
                CONSTRAINT "PK_1fcb13fb1f4bd7851f5d1e7e95a" PRIMARY KEY ("shop_id", "terminal_id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "card_terminal"
            ADD CONSTRAINT "FK_a6a606afe6ceff601524dbb722f" FOREIGN KEY ("shop_id") REFERENCES "shop"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "card_terminal" DROP CONSTRAINT "FK_a6a606afe6ceff601524dbb722f"
        `);
    await queryRunner.query(`
            DROP TABLE "card_terminal"
        `);
  }
}
