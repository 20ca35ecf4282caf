import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ClientRequests1799642311511 implements MigrationInterface {
  name = 'ClientRequests1799642311511';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "client_request" (
                "client_id" uuid NOT NULL,
                "url" text NOT NULL,
                "body_hash" text NOT NULL,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_3acab09c48da1e0ba714e480ec0" PRIMARY KEY ("client_id", "url")
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP TABLE "client_request"
        `);
  }
}
