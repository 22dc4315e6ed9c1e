from flask.cli import AppGroup

command_group = AppGroup("regions")
