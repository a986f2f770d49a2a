# The backend with live sources, and its database: MYSQL_PASSWORD=… docker compose up --build
services:
  mysql:
    image: mysql:8.4
    restart: unless-stopped
    environment:
      MYSQL_DATABASE: hookline
      MYSQL_USER: hookline
      MYSQL_PASSWORD: ${MYSQL_PASSWORD:?Set MYSQL_PASSWORD to a URL-safe password}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    volumes:
      - mysql-data:/var/lib/mysql
    healthcheck:
      # Over TCP, because the temporary server that initialises the data answers on the socket.
      test: ['CMD', 'mysqladmin', 'ping', '--host=127.0.0.1', '--silent']
      interval: 5s
      retries: 24

  backend:
    build: backend
    restart: unless-stopped
    environment:
      DATABASE_URL: mysql://hookline:${MYSQL_PASSWORD}@mysql:3306/hookline
      UPSTREAM_CONTACT: ${UPSTREAM_CONTACT:-}
      MASTODON_ORIGINS: ${MASTODON_ORIGINS:-}
    ports:
      - '8787:8787'
    depends_on:
      mysql:
        condition: service_healthy

volumes:
  mysql-data:
