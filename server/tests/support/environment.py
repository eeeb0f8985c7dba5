def build_environment(settings):
    """Return the environment variables from which the `moftah` command reads settings."""
    return {
        "DATABASE_URL": settings.database_url,
        "MOFTAH_DATABASE_POOL_TIMEOUT_SECONDS": str(settings.database_pool_timeout_seconds),
        "MOFTAH_SECRET_KEY": settings.secret_key.get_secret_value(),
        "MOFTAH_PUBLIC_URL": str(settings.public_url),
        "MOFTAH_MEDIA_DIRECTORY": str(settings.media_directory),
        "MOFTAH_SMTP_HOST": settings.smtp_host,
        "MOFTAH_SMTP_PORT": str(settings.smtp_port),
        "MOFTAH_SMTP_SECURITY": settings.smtp_security,
    }
