services:
  drumbun:
    build: .
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?set it in .env}@postgres:5432/drumbun
      DATA_DIR: /data
      PORT: 3000
    # Only the TLS proxy on this host reaches it.
    ports: ['127.0.0.1:3000:3000']
    volumes: ['files:/data']
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_DB: drumbun
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host localhost --username postgres
      interval: 5s

volumes:
  files:
  database:
